import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

/** Below this window height, full-size art and titles would push the button off the screen. */
export const COMPACT_WINDOW_HEIGHT = 700;

export interface StateMessageProps {
  icon: IconName;
  title: string;
  message: string;
  /** The first action is the primary one. */
  actions?: ButtonProps[];
}

/** An empty, error or offline state that fills its parent. */
export function StateMessage({ icon, title, message, actions = [] }: StateMessageProps) {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow items-center justify-center px-6 py-5"
      keyboardShouldPersistTaps="handled"
    >
      <View
        className="rounded-full border border-dashed border-accent"
        style={{ padding: isCompact ? 8 : 18 }}
      >
        <View className="rounded-full bg-accent-soft" style={{ padding: isCompact ? 14 : 24 }}>
          <Icon name={icon} size={isCompact ? 28 : 42} />
        </View>
      </View>
      <AppText role="heading" variant="heading" className="mt-5 max-w-sm text-center">
        {/* A no-break space keeps a number with its unit. */}
        {title.replace(/(\d) /g, '$1\u00A0')}
      </AppText>
      <AppText tone="muted" className="mb-4 mt-2 max-w-sm text-center">
        {message}
      </AppText>
      {actions.map((action, index) => (
        <Button
          key={action.label}
          variant={index === 0 ? 'filled' : 'plain'}
          className="mt-1 min-w-40"
          {...action}
        />
      ))}
    </ScrollView>
  );
}
