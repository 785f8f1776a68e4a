import { ConnectionsScreen } from '../../screens/connections/ConnectionsScreen';
import { MyDaysScreen } from '../../screens/days/MyDaysScreen';
import { InboxScreen } from '../../screens/notifications/InboxScreen';
import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { FeedScreen } from '../../screens/community/FeedScreen';
import { NewAnnouncementScreen } from '../../screens/community/NewAnnouncementScreen';
import { ResultsScreen } from '../../screens/community/ResultsScreen';

/** Screens for connections, notifications and team activity. */
export const activityRoutes = {
  Connections: ConnectionsScreen,
  Feed: FeedScreen,
  Inbox: InboxScreen,
  MyDays: MyDaysScreen,
  NewAnnouncement: NewAnnouncementScreen,
  NotificationSettings: NotificationSettingsScreen,
  Results: ResultsScreen,
};
