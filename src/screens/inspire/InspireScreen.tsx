import {useTranslation} from 'react-i18next';

import {Screen} from '@/components/Screen';

export function InspireScreen() {
  const {t} = useTranslation();
  return <Screen header={t('inspire.title')}>{null}</Screen>;
}
