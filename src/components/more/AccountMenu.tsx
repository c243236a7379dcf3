import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectUnreadMessageCount } from '../../store/selectors/message';
import { selectAppView } from '../../store/selectors/role';
import { familySlice } from '../../store/slices/familySlice';
import { ProfileRow } from '../family/ProfileRow';
import { ListGroup, ListRow } from '../ui';

export function AccountMenu() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const view = useAppSelector(selectAppView);
  const isEmployee = useAppSelector(state => state.family.profile?.role !== 'parent');
  const unreadCount = useAppSelector(selectUnreadMessageCount);
  const isAtWork = view === 'teacher' || view === 'staff';

  return (
    <ListGroup>
      <ProfileRow />
      {(view === 'parent' || view === 'staff') && (
        <ListRow
          icon="message-outline"
          title={t('more.messages')}
          subtitle={unreadCount > 0 ? t('more.unread', { unreadCount }) : undefined}
          onPress={() => navigation.navigate('Threads')}
        />
      )}
      {!isAtWork && (
        <ListRow
          icon="account-multiple-outline"
          title={t('adults.title')}
          onPress={() => navigation.navigate('Adults')}
        />
      )}
      {isEmployee && (
        <ListRow
          icon="swap-horizontal"
          title={t(isAtWork ? 'more.switchToFamily' : 'more.switchToWork')}
          onPress={() => dispatch(familySlice.setFields({ isFamilyViewChosen: isAtWork }))}
        />
      )}
    </ListGroup>
  );
}
