import {ScrollView, View} from 'react-native';

import {Button, type ButtonProps} from './Button';
import {StatusMessage, type StatusMessageProps} from './StatusMessage';

type Props = StatusMessageProps & {action?: ButtonProps};

export function EmptyState({action, ...message}: Props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-center gap-6 p-8">
      <StatusMessage {...message} />
      {action && (
        <View className="min-w-44 self-center">
          <Button {...action} />
        </View>
      )}
    </ScrollView>
  );
}
