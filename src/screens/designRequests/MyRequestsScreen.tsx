import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {CardList} from '@/components/CardList';
import {EmptyState} from '@/components/EmptyState';
import {QueryView} from '@/components/QueryView';
import {Screen} from '@/components/Screen';
import {SignInGate} from '@/components/SignInGate';
import {CardListSkeleton} from '@/components/Skeleton';
import {moveRequestToFront} from '@/features/designRequests/designRequest';
import {useListDesignRequestsQuery} from '@/services/designRequestsApi';

import {AskDesignerCard} from './components/AskDesignerCard';
import {DesignRequestCard} from './components/DesignRequestCard';
import {WithdrawalSheet} from './components/WithdrawalSheet';

/** Lists the request with `firstRequestId` first, and the others newest first. */
function DesignRequestList({firstRequestId}: {firstRequestId: string | undefined}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useListDesignRequestsQuery();
  const [withdrawalRequestId, setWithdrawalRequestId] = useState<string | null>(null);
  return (
    <>
      <QueryView query={query} skeleton={<CardListSkeleton cardClassName="h-48" />}>
        {requests =>
          requests.length === 0 ? (
            <EmptyState
              icon="palette-outline"
              title={t('designRequests.emptyTitle')}
              help={t('designRequests.emptyHelp')}
              action={{
                label: t('designRequests.ask'),
                onPress: () => navigation.navigate('DesignRequest'),
              }}
            />
          ) : (
            <CardList
              items={moveRequestToFront(requests, firstRequestId)}
              query={query}
              header={<AskDesignerCard />}
              renderCard={request => (
                <DesignRequestCard
                  request={request}
                  onWithdraw={() => setWithdrawalRequestId(request.id)}
                />
              )}
            />
          )
        }
      </QueryView>
      <WithdrawalSheet
        requestId={withdrawalRequestId}
        onClose={() => setWithdrawalRequestId(null)}
      />
    </>
  );
}

type Props = {route: {params?: ReactNavigation.RootParamList['MyRequests']}};

export function MyRequestsScreen({route}: Props) {
  const {t} = useTranslation();
  const requestId = route.params?.requestId;
  return (
    <Screen header={t('designRequests.title')}>
      <SignInGate>
        {/* A new requestId remounts the list, which refetches it and scrolls it to the top. */}
        <DesignRequestList key={requestId} firstRequestId={requestId} />
      </SignInGate>
    </Screen>
  );
}
