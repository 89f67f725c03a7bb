import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { joinLabel } from './joinLabel';

interface SettingRowProps {
  label: string;
  value?: string;
  variant?: 'navigation' | 'link' | 'destructive';
  onPress: () => void;
}

export function SettingRow({ label, value, variant = 'navigation', onPress }: SettingRowProps) {
  return (
    <Row
      role={variant === 'link' ? 'link' : 'button'}
      aria-label={joinLabel(label, value)}
      onPress={onPress}
      className="min-h-[52px] py-2"
    >
      <AppText tone={variant === 'destructive' ? 'danger' : 'foreground'} className="flex-1">
        {label}
      </AppText>
      {value !== undefined && (
        <AppText tone="muted" className="max-w-[45%] shrink-0 text-right">
          {value}
        </AppText>
      )}
      {variant !== 'destructive' && (
        <Icon
          name={variant === 'link' ? 'open-outline' : 'chevron-forward'}
          size={18}
          tone="muted"
        />
      )}
    </Row>
  );
}
