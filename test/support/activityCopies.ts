import { filterCurrentActivity, listCurrentActivity } from '../../domain/family/activity';

/** Expects each current booking and membership to have one exact copy, in its own child's document. */
export async function expectActivityCopiesCurrent(center) {
  const now = center.context.getNow();
  const [bookings, memberships, activities] = await Promise.all(
    ['bookings', 'memberships', 'childActivities'].map(name => center.readCollection(name)),
  );
  const toEntry = (parentId, childId, item) => [`${parentId}/${childId}/${item.id}`, item];

  const expectedEntries = Object.values(filterCurrentActivity({ bookings, memberships }, now))
    .flat()
    .filter(({ childId }) => childId !== '')
    .map(item => toEntry(item.parentId, item.childId, item));
  const copiedEntries = activities.flatMap(activity =>
    Object.values(listCurrentActivity([activity], now))
      .flat()
      .map(item => toEntry(activity.parentId, activity.id, item)),
  );
  expect(Object.fromEntries(copiedEntries)).toEqual(Object.fromEntries(expectedEntries));
}
