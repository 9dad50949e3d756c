import {useTranslation} from 'react-i18next';

import {CardList} from '@/components/CardList';
import {EmptyState} from '@/components/EmptyState';
import {QueryView} from '@/components/QueryView';
import {Screen} from '@/components/Screen';
import {SignInGate} from '@/components/SignInGate';
import {CardListSkeleton} from '@/components/Skeleton';
import {useOpenShop} from '@/hooks/useOpenShop';
import {useListNotificationPagesInfiniteQuery} from '@/services/notificationsApi';
import {flattenPages} from '@/services/pagination';

import {NotificationCard} from './components/NotificationCard';

function NotificationList() {
  const {t} = useTranslation();
  const openShop = useOpenShop();
  const query = useListNotificationPagesInfiniteQuery();
  return (
    <QueryView query={query} skeleton={<CardListSkeleton cardClassName="h-28" />}>
      {data => {
        const notifications = flattenPages(data);
        return notifications.length === 0 ? (
          <EmptyState
            icon="bell-outline"
            title={t('account.notifications.emptyTitle')}
            help={t('account.notifications.emptyHelp')}
            action={{label: t('common.tabs.shop'), onPress: openShop}}
          />
        ) : (
          <CardList
            items={notifications}
            query={query}
            renderCard={notification => <NotificationCard notification={notification} />}
          />
        );
      }}
    </QueryView>
  );
}

export function NotificationsScreen() {
  const {t} = useTranslation();
  return (
    <Screen header={t('account.notifications.title')}>
      <SignInGate>
        <NotificationList />
      </SignInGate>
    </Screen>
  );
}
