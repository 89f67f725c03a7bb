import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { View } from 'react-native';

import { useMapSheet } from './MapSheet';
import { MapSheetHeader } from './MapSheetHeader';

import { AppText, BAR_MAX_FONT_SCALE } from '~/components/ui/AppText';
import { Button } from '~/components/ui/Button';
import { Icon } from '~/components/ui/Icon';
import type { StateMessageProps } from '~/components/ui/StateMessage';

/** An empty, error or offline state that fits the collapsed sheet. */
export function MapSheetMessage({ icon, title, message, actions = [] }: StateMessageProps) {
  const { layout, isExpanded } = useMapSheet();
  const showsBody = isExpanded || !layout.isCompact;
  return (
    <>
      <MapSheetHeader
        title={title}
        isDense={!showsBody}
        action={showsBody ? undefined : actions[0]}
      />
      {showsBody && (
        <BottomSheetScrollView>
          <View className="gap-3 px-4 pb-3">
            <View className="min-h-11 flex-row items-center gap-3">
              <View className="size-11 items-center justify-center rounded-full bg-accent-soft">
                <Icon name={icon} size={22} />
              </View>
              <AppText
                variant="secondary"
                tone="muted"
                className="flex-1"
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              >
                {message}
              </AppText>
            </View>
            <View className="flex-row flex-wrap gap-2">
              {actions.map((action, index) => (
                <Button
                  key={action.label}
                  variant={index === 0 ? 'filled' : 'tinted'}
                  className="max-w-full grow"
                  {...action}
                />
              ))}
            </View>
          </View>
        </BottomSheetScrollView>
      )}
    </>
  );
}
