import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CodeField} from 'react-native-confirmation-code-field';

import {AppText} from '@/components/AppText';
import {FieldError} from '@/components/FieldError';
import {getFieldBorderClass} from '@/components/TextField';

export const CODE_LENGTH = 6;
// Long enough for a pasted SMS, from which extractCode takes the digits.
const MAX_INPUT_LENGTH = 160;

const styles = StyleSheet.create({cells: {gap: 8}});

function extractCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

type Props = {code: string; onChange: (code: string) => void; error: string | undefined};

export function CodeInput({code, onChange, error}: Props) {
  const {t} = useTranslation();
  return (
    <View className="gap-2">
      <CodeField
        aria-label={t('auth.codeLabel')}
        value={code}
        onChangeText={text => onChange(extractCode(text))}
        cellCount={CODE_LENGTH}
        maxLength={MAX_INPUT_LENGTH}
        // The paste menu does not open while the caret is hidden.
        caretHidden={code !== ''}
        autoFocus
        inputMode="numeric"
        textContentType="oneTimeCode"
        rootStyle={styles.cells}
        renderCell={({index, symbol, isFocused}) => (
          <View
            key={index}
            aria-hidden
            className={`min-h-14 flex-1 items-center justify-center rounded-field border-[1.5px] bg-surface ${getFieldBorderClass({hasError: Boolean(error), isFocused})}`}>
            <AppText variant="amount">{symbol}</AppText>
          </View>
        )}
      />
      <FieldError message={error} />
    </View>
  );
}
