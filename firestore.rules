rules_version = '2';

// Whatever is not allowed here is denied, including every delete. Functions bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {

    // Only verifyCode sets a role, so an account made any other way gets nothing.
    function isSignedIn() {
      return request.auth != null
        && request.auth.token.get('role', null) in ['parent', 'teacher', 'staff'];
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isInFamily(parentId) {
      return isUser(parentId) || (isSignedIn() && getCaller().familyId == parentId);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isTrimmedText(value, maxLength) {
      return isText(value, maxLength) && value.size() > 0 && value == value.trim();
    }

    match /users/{userId} {
      function isValidProfile(user) {
        return (user.name == resource.data.name || isTrimmedText(user.name, 60))
          && (user.get('email', null) == null
            || (isText(user.email, 254) && user.email.matches('[^@\\s]+@[^@\\s]+\\.[^@\\s]+')))
          && user.language in ['uz', 'ru', 'en']
          && user.hasSmsReminders is bool
          && (user.noticesSeenAt == null || user.noticesSeenAt is timestamp);
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && changesOnly(['name', 'email', 'language', 'hasSmsReminders', 'noticesSeenAt'])
        && isValidProfile(request.resource.data);
    }

    match /children/{childId} {
      function getEditableFields() {
        return ['name', 'birthDate', 'notes', 'areNotesShared', 'avatar', 'color'];
      }

      // timestamp.date() fails for a date that does not exist. The center's day begins at 19:00 UTC.
      function isPastOrPresentDay(day) {
        return day is string && day.matches('(19|20)\\d\\d-\\d\\d-\\d\\d')
          && timestamp.date(int(day[0:4]), int(day[5:7]), int(day[8:10]))
            <= request.time + duration.value(5, 'h');
      }

      function isValidChild(child) {
        return isTrimmedText(child.name, 60)
          && isPastOrPresentDay(child.birthDate)
          && isText(child.get('notes', ''), 500)
          && child.get('areNotesShared', false) is bool
          && child.get('avatar', 'cat') in ['rabbit', 'cat', 'panda', 'owl', 'elephant', 'penguin', 'turtle', 'dog']
          && child.get('color', 'sky') in ['coral', 'sky', 'gold', 'violet', 'mint', 'rose', 'peach', 'teal'];
      }

      allow read: if isInFamily(resource.data.parentId);
      // Ids that begin with "crm-" are reserved for imported children.
      allow create: if isUser(request.resource.data.parentId)
        && childId.matches('[A-Za-z0-9][A-Za-z0-9-]{0,39}') && !childId.matches('crm-.*')
        && request.resource.data.keys().hasOnly(getEditableFields().concat(['parentId']))
        && isValidChild(request.resource.data);
      allow update: if isUser(resource.data.parentId)
        && !resource.data.get('isArchived', false)
        && changesOnly(getEditableFields())
        && isValidChild(request.resource.data);
    }

    match /ageLevels/{id} { allow read: if isSignedIn(); }
    match /rooms/{id} { allow read: if isSignedIn(); }
    match /sessions/{id} { allow read: if isSignedIn(); }
    match /packages/{id} { allow read: if isSignedIn(); }
    match /syncStatus/{id} { allow read: if isSignedIn(); }

    match /bookings/{id} { allow read: if isInFamily(resource.data.parentId); }
    match /series/{id} { allow read: if isInFamily(resource.data.parentId); }
    match /memberships/{id} { allow read: if isInFamily(resource.data.parentId); }
    match /passes/{id} { allow read: if isInFamily(resource.data.parentId); }
    match /notices/{id} { allow read: if isInFamily(resource.data.parentId); }
  }
}
