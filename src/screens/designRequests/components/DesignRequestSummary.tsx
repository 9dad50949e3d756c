import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import type {DesignRequest} from '@/services/generatedApi';
import {formatPesewas} from '@/utils/money';

type EntryProps = {label: string; value: string; widthClass?: string};

function SummaryEntry({label, value, widthClass = 'w-1/2'}: EntryProps) {
  return (
    <View accessible className={`pr-2 ${widthClass}`}>
      <AppText variant="supporting">{label}</AppText>
      <AppText>{value}</AppText>
    </View>
  );
}

/** What the customer asked for. */
export function DesignRequestSummary({request}: {request: DesignRequest}) {
  const {t} = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-y-2">
      <SummaryEntry label={t('designRequests.summary.size')} value={request.room_size} />
      <SummaryEntry
        label={t('designRequests.summary.style')}
        value={t(`designRequests.options.${request.style}`)}
      />
      <SummaryEntry
        label={t('designRequests.summary.budget')}
        value={formatPesewas(request.budget_pesewas)}
      />
      <SummaryEntry label={t('designRequests.summary.contactTime')} value={request.contact_time} />
      {request.notes !== '' && (
        <SummaryEntry
          label={t('designRequests.summary.notes')}
          value={request.notes}
          widthClass="w-full"
        />
      )}
    </View>
  );
}
