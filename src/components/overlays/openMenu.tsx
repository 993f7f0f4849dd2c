import { Card } from '@/src/components/common/Card';
import { Row } from '@/src/components/common/Row';
import type { IconName } from '@/src/theme/icons';
import { openSheet } from './openSheet';

export interface MenuItem {
  label: string;
  /** A second line; on a disabled item, the reason. */
  detail?: string;
  icon?: IconName;
  disabled?: boolean;
  destructive?: boolean;
  onPress(): void;
}

/** Lists actions in a sheet, and runs the chosen one after the sheet has closed. */
export async function openMenu(title: string, items: MenuItem[]): Promise<void> {
  const chosenItem = await openSheet<MenuItem>({
    title,
    renderContent: (close) => (
      <Card>
        {items.map((item) => (
          <Row
            key={item.label}
            title={item.label}
            detail={item.detail}
            icon={item.icon}
            tone={item.destructive ? 'error' : undefined}
            disabled={item.disabled}
            chevron={false}
            onPress={() => close(item)}
          />
        ))}
      </Card>
    ),
  });
  chosenItem?.onPress();
}
