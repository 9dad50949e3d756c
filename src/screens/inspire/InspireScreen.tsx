import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CardList} from '@/components/CardList';
import {EmptyState} from '@/components/EmptyState';
import {QueryView} from '@/components/QueryView';
import {Screen} from '@/components/Screen';
import {CoverListSkeleton} from '@/components/Skeleton';
import {useOpenShop} from '@/hooks/useOpenShop';
import {AskDesignerCard} from '@/screens/designRequests/components/AskDesignerCard';
import {useListAlbumsQuery} from '@/services/catalogApi';

import {AlbumCard} from './components/AlbumCard';

export function InspireScreen() {
  const {t} = useTranslation();
  const openShop = useOpenShop();
  const query = useListAlbumsQuery();
  const hasAlbums = Boolean(query.currentData?.length);
  return (
    <Screen header={t('inspire.title')}>
      {!hasAlbums && (
        <View className="px-4 pt-4">
          <AskDesignerCard />
        </View>
      )}
      <QueryView query={query} skeleton={<CoverListSkeleton />}>
        {albums =>
          hasAlbums ? (
            <CardList
              items={albums}
              query={query}
              header={<AskDesignerCard />}
              renderCard={album => <AlbumCard album={album} />}
            />
          ) : (
            <EmptyState
              icon="image-multiple-outline"
              title={t('inspire.emptyTitle')}
              help={t('inspire.emptyHelp')}
              action={{label: t('common.tabs.shop'), onPress: openShop}}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
