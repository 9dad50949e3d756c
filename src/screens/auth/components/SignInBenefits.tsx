import {useTranslation} from 'react-i18next';

import {DetailRow} from '@/components/DetailRow';
import {DividedCard} from '@/components/DividedCard';
import {Section} from '@/components/Section';

const BENEFITS = [
  {name: 'orders', icon: 'storefront-outline'},
  {name: 'favourites', icon: 'heart-outline'},
  {name: 'designer', icon: 'palette-outline'},
] as const;

export function SignInBenefits() {
  const {t} = useTranslation();
  return (
    <Section title={t('auth.benefitsTitle')}>
      <DividedCard>
        {BENEFITS.map(({name, icon}) => (
          <DetailRow
            key={name}
            icon={icon}
            label={t(`auth.benefits.${name}.label`)}
            value={t(`auth.benefits.${name}.help`)}
          />
        ))}
      </DividedCard>
    </Section>
  );
}
