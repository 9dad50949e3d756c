import {useEffect} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {dismissToast, selectToast, type Toast} from '@/features/toast/toastSlice';
import {useAppDispatch, useAppSelector} from '@/hooks/storeHooks';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {shadows} from '@/theme/shadows';

import {AppText} from './AppText';
import {IconTile} from './IconTile';
import {TONE_ICONS} from './Notice';

const TOAST_DURATION_MS = 4000;
const EDGE_CLASSES = {success: 'bg-success', warning: 'bg-warning', error: 'bg-error'};

function ToastCard({toast}: {toast: Toast}) {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  useAnnouncement([toast.title, toast.message].filter(Boolean).join('. '));

  useEffect(() => {
    const timer = setTimeout(() => dispatch(dismissToast()), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  return (
    <View
      accessible
      role="alert"
      style={[shadows.raised, {top: insets.top}]}
      className="pointer-events-none absolute inset-x-4 mt-16 flex-row overflow-hidden rounded-card border border-outline bg-surface dark:border-accent">
      <View className={`w-[5px] ${EDGE_CLASSES[toast.tone]}`} />
      <View className="flex-1 flex-row items-center gap-3 p-3">
        <IconTile icon={TONE_ICONS[toast.tone]} tone={toast.tone} />
        <View className="flex-1">
          <AppText variant="strong">{toast.title}</AppText>
          {toast.message ? <AppText variant="supporting">{toast.message}</AppText> : null}
        </View>
      </View>
    </View>
  );
}

/** Shows the current toast under the header, clear of the main button. Taps pass through it. */
export function ToastHost() {
  const toast = useAppSelector(selectToast);
  return toast && <ToastCard toast={toast} />;
}
