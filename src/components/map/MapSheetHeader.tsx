import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useMapSheet } from './MapSheet';

import { AppText, BAR_MAX_FONT_SCALE } from '~/components/ui/AppText';
import type { ButtonProps } from '~/components/ui/Button';
import { Skeleton } from '~/components/ui/Skeleton';
import { Spinner } from '~/components/ui/Spinner';
import { SHEET_HEADER_HEIGHT } from '~/hooks/map/useMapLayout';

interface MapSheetHeaderProps {
  /** Null shows a skeleton. */
  title: string | null;
  isBusy?: boolean;
  /** Sets the title smaller, for a whole sentence beside the action. */
  isDense?: boolean;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** The grabber and the title, which also expand and collapse the sheet without a drag. */
export function MapSheetHeader({
  title,
  isBusy = false,
  isDense = false,
  action,
}: MapSheetHeaderProps) {
  const { t } = useTranslation();
  const { isExpanded, onExpandedChange } = useMapSheet();
  return (
    <View className="flex-row gap-3 px-4" style={{ height: SHEET_HEADER_HEIGHT }}>
      <View className="absolute inset-x-0 top-2 items-center">
        <View className="h-1 w-9 rounded-full bg-outline" />
      </View>
      <Pressable
        role="button"
        aria-label={title ?? t('state.loading')}
        aria-expanded={isExpanded}
        aria-busy={isBusy}
        onPress={() => onExpandedChange(!isExpanded)}
        className="flex-1 flex-row items-center justify-between gap-3 pt-3 active:opacity-60"
      >
        {title === null ? (
          <Skeleton className="h-4 w-44 rounded-full" />
        ) : (
          <AppText
            variant={isDense ? 'secondaryStrong' : 'heading'}
            numberOfLines={isDense ? 3 : 2}
            adjustsFontSizeToFit
            // Two lines at a larger scale would not fit the header's height.
            maxFontSizeMultiplier={1.1}
            className={isDense ? 'shrink leading-[17px]' : 'shrink leading-[23px]'}
          >
            {title}
          </AppText>
        )}
        {isBusy && <Spinner />}
      </Pressable>
      {action && (
        <Pressable
          role="button"
          aria-label={action.label}
          onPress={action.onPress}
          className="min-w-11 max-w-[40%] items-end justify-center pt-3 active:opacity-60"
        >
          <AppText
            variant="secondaryStrong"
            tone="accent"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            className="text-right"
          >
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}
