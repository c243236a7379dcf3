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

    // The owner or a co-parent, but not a carer.
    function isParentIn(parentId) {
      return isUser(parentId) || (isInFamily(parentId) && !getCaller().get('isCarer', false));
    }

    // A token keeps its claim for up to an hour after a demotion, so the document must agree.
    function hasRole(role) {
      return isSignedIn() && request.auth.token.role == role && getCaller().role == role;
    }

    // Staff who teach a class have a teacher's rights in it.
    function isTeacher(teacherId) {
      return isUser(teacherId) && (hasRole('teacher') || hasRole('staff'));
    }

    function getSession(sessionId) {
      return get(/databases/$(database)/documents/sessions/$(sessionId)).data;
    }

    function runsClass(sessionId) {
      return hasRole('staff') || (hasRole('teacher') && isUser(getSession(sessionId).teacherId));
    }

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function changesOnly(fields) {
      return getChangedFields().hasOnly(fields);
    }

    // Ids become keys of JavaScript objects, so the members of Object.prototype are excluded.
    function isValidId(id) {
      return id.matches('[A-Za-z0-9][A-Za-z0-9-]{0,39}')
        && !(id in ['constructor', 'hasOwnProperty', 'isPrototypeOf', 'propertyIsEnumerable',
          'toLocaleString', 'toString', 'valueOf']);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isTrimmedText(value, maxLength) {
      return isText(value, maxLength) && value.matches('(?s)\\S(.*\\S)?');
    }

    // Excludes what \s matches in JavaScript. In RE2, \s matches ASCII whitespace only.
    function hasNoWhitespace(text) {
      return text.matches('[^\\s\\v\\p{Z}\\x{FEFF}]*');
    }

    match /users/{userId} {
      function isEmail(value) {
        return isText(value, 254) && hasNoWhitespace(value) && value.matches('[^@]+@[^@]+\\.[^@]+');
      }

      // A name or an email copied from the CRM may be invalid, and must not block other changes.
      function isValidProfile(user) {
        return (!('name' in getChangedFields()) || isTrimmedText(user.name, 60))
          && (!('email' in getChangedFields()) || user.get('email', null) == null || isEmail(user.email))
          && user.get('language', 'en') in ['uz', 'ru', 'en']
          && user.get('hasSmsReminders', false) is bool
          && (user.get('noticesSeenAt', null) == null || user.noticesSeenAt is timestamp)
          && (user.get('announcementsSeenAt', null) == null || user.announcementsSeenAt is timestamp);
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && changesOnly(['name', 'email', 'language', 'hasSmsReminders', 'noticesSeenAt', 'announcementsSeenAt'])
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

      allow read: if isParentIn(resource.data.parentId);
      // A second adult and a deleted account own no family. Ids that begin with "crm-" are reserved for imports.
      allow create: if isUser(request.resource.data.parentId)
        && isUser(getCaller().familyId)
        && isValidId(childId) && !childId.matches('crm-.*')
        && request.resource.data.keys().hasOnly(getEditableFields().concat(['parentId']))
        && isValidChild(request.resource.data);
      allow update: if isUser(resource.data.parentId)
        && !resource.data.get('isArchived', false)
        && changesOnly(getEditableFields())
        && isValidChild(request.resource.data);
    }

    // The id is the booking's, which allows one review per visit.
    match /reviews/{bookingId} {
      function isStars(value) {
        return value is int && value >= 1 && value <= 5;
      }

      function isValidReview(review) {
        return isStars(review.teacherStars) && isStars(review.lessonStars)
          && isText(review.get('comment', ''), 500);
      }

      function describesOwnVisit(review) {
        let booking = get(/databases/$(database)/documents/bookings/$(bookingId)).data;
        return booking.status == 'attended'
          && review.bookingId == bookingId
          && review.parentId == booking.parentId
          && review.teacherId == booking.teacherId
          && review.get('title', booking.title) == booking.title
          && review.get('start', booking.start) == booking.start;
      }

      allow read: if isParentIn(resource.data.parentId) || isTeacher(resource.data.teacherId) || hasRole('staff');
      allow create: if isUser(request.resource.data.parentId)
        && request.resource.data.keys().hasOnly(
          ['bookingId', 'parentId', 'teacherId', 'title', 'start', 'teacherStars', 'lessonStars', 'comment', 'createdAt'])
        && request.resource.data.createdAt == request.time
        && isValidReview(request.resource.data)
        && describesOwnVisit(request.resource.data);
      allow update: if isUser(resource.data.parentId)
        && request.time <= resource.data.createdAt + duration.value(24, 'h')
        && changesOnly(['teacherStars', 'lessonStars', 'comment'])
        && isValidReview(request.resource.data);
    }

    // Clients add links. A file's document is written by the upload function.
    match /materials/{materialId} {
      function isOnRoster(sessionId) {
        return isSignedIn() && !getCaller().get('isCarer', false) && getCaller().familyId
          in get(/databases/$(database)/documents/rosters/$(sessionId)).data.parentIds.values();
      }

      // A dotted host without credentials, then an optional port and an optional path, query or fragment.
      function isHttpsUrl(url) {
        return hasNoWhitespace(url) && url.matches('https://[^./\\\\?#@:]+(\\.[^./\\\\?#@:]+)+(:\\d+)?([/?#].*)?');
      }

      function isValidLink(material) {
        return material.keys().hasOnly(['sessionId', 'authorId', 'title', 'url', 'createdAt', 'deletedAt', 'deletedBy'])
          && isTrimmedText(material.title, 100)
          && isText(material.url, 2000) && isHttpsUrl(material.url)
          && material.createdAt == request.time
          && material.deletedAt == null && material.deletedBy == null
          && getSession(material.sessionId) != null;
      }

      allow read: if hasRole('staff')
        || (resource.data.deletedAt == null
          && (runsClass(resource.data.sessionId) || isOnRoster(resource.data.sessionId)));
      allow create: if isUser(request.resource.data.authorId)
        && isValidId(materialId)
        && runsClass(request.resource.data.sessionId)
        && isValidLink(request.resource.data);
      allow update: if isTeacher(resource.data.authorId)
        && resource.data.deletedAt == null
        && changesOnly(['deletedAt', 'deletedBy'])
        && request.resource.data.deletedAt == request.time
        && isUser(request.resource.data.deletedBy);
    }

    // A thread without a teacher is with the front desk.
    function isInThread(data) {
      return isParentIn(data.parentId) || isTeacher(data.teacherId)
        || (data.teacherId == null && hasRole('staff'));
    }

    match /threads/{id} { allow read: if isInThread(resource.data); }
    match /messages/{id} { allow read: if isInThread(resource.data); }
    match /messageReports/{id} { allow read: if hasRole('staff'); }

    match /ageLevels/{id} { allow read: if isSignedIn(); }
    match /rooms/{id} { allow read: if isSignedIn(); }
    match /catalog/{id} { allow read: if isSignedIn(); }
    match /sessions/{id} { allow read: if isSignedIn(); }
    match /packages/{id} { allow read: if isSignedIn(); }
    match /syncStatus/{id} { allow read: if isSignedIn(); }
    match /programs/{id} { allow read: if isSignedIn(); }
    match /content/{id} { allow read: if isSignedIn(); }
    match /centerInfo/{id} { allow read: if isSignedIn(); }
    match /announcements/{id} { allow read: if isSignedIn(); }

    match /series/{id} { allow read: if isParentIn(resource.data.parentId); }
    match /memberships/{id} { allow read: if isParentIn(resource.data.parentId); }
    match /childActivities/{id} { allow read: if isParentIn(resource.data.parentId); }
    match /notices/{id} { allow read: if isParentIn(resource.data.parentId); }
    match /waitlistEntries/{id} { allow read: if isParentIn(resource.data.parentId); }
    match /passes/{id} { allow read: if isInFamily(resource.data.parentId); }
    match /calendarLinks/{userId} { allow get: if isUser(userId); }

    // A carer's query starts at the center's midnight; the extra hour allows for a slow clock.
    match /bookings/{id} {
      allow read: if isParentIn(resource.data.parentId)
        || (isInFamily(resource.data.parentId) && resource.data.start >= request.time - duration.value(25, 'h'));
    }

    match /familyAdults/{id} {
      allow read: if isUser(resource.data.parentId) || (isSignedIn() && resource.data.phone == getCaller().phone);
    }

    match /invoices/{id} { allow read: if isParentIn(resource.data.parentId) || hasRole('staff'); }
    match /purchaseRequests/{id} { allow read: if isParentIn(resource.data.parentId) || hasRole('staff'); }

    match /rosters/{sessionId} { allow read: if runsClass(sessionId); }
    match /accruals/{id} { allow read: if isTeacher(resource.data.teacherId); }
    match /teacherSummaries/{teacherId} { allow get: if isTeacher(teacherId); }
  }
}
