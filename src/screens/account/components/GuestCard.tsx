import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {StatusMessage} from '@/components/StatusMessage';

export function GuestCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Card className="gap-5 p-5">
      <StatusMessage
        icon="account-outline"
        title={t('account.guestTitle')}
        help={t('account.guestHelp')}
      />
      <Button label={t('auth.title')} onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}
