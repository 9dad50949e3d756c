import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Card} from '@/components/Card';
import {Icon} from '@/components/Icon';
import {RetryNotice} from '@/components/RetryNotice';
import {Skeleton} from '@/components/Skeleton';
import {useGetProfileQuery} from '@/services/accountApi';
import {formatPhone} from '@/utils/phone';

/** The customer's name and number. Its error state is compact, so the links below stay in view. */
export function ProfileCard() {
  const {t} = useTranslation();
  const {currentData: profile, error, isFetching, refetch} = useGetProfileQuery();

  if (!profile) {
    return error && !isFetching ? (
      <View className="gap-1">
        <RetryNotice error={error} onRetry={refetch} />
      </View>
    ) : (
      <Skeleton className="h-[90px] rounded-card" />
    );
  }
  return (
    <Card className="flex-row items-center gap-4 p-4">
      <View className="h-14 w-14 items-center justify-center rounded-full bg-accent">
        <Icon name="account" size={30} color="on-accent" />
      </View>
      <View accessible className="flex-1">
        <AppText variant="section">{profile.display_name ?? t('account.unnamed')}</AppText>
        <AppText color="muted">{formatPhone(profile.phone)}</AppText>
      </View>
    </Card>
  );
}
