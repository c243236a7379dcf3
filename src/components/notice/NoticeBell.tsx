import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectUnreadNoticeCount } from '../../store/selectors/notice';
import { IconButton } from '../ui';

export function NoticeBell() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const unreadCount = useAppSelector(selectUnreadNoticeCount);
  return (
    <IconButton
      icon="bell-outline"
      label={unreadCount > 0 ? t('notice.titleWithUnread', { unreadCount }) : t('notice.title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notices')}
    />
  );
}
