import type { ReactNode } from 'react';
import { strings } from '@/i18n/strings';
import type { Tone } from '@/theme/themes';
import { Button } from '../controls/Button';
import type { NamedAction } from '../controls/Pressable';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { ListRow } from '../lists/ListRow';
import { RowGroup } from '../lists/RowGroup';
import { Sheet } from './Sheet';
import { SheetHeading } from './SheetHeading';

export type MenuOption = NamedAction & { icon: IconName; tone?: Tone };

type MenuSheetProps = {
  title: string;
  options: (MenuOption | false)[];
  shouldCloseOnSelect?: boolean;
  onClose(): void;
};

/** A `false` option is omitted. */
export function MenuSheet({ title, options, shouldCloseOnSelect = true, onClose }: MenuSheetProps): ReactNode {
  return (
    <Sheet name={title} onCancel={onClose}>
      <SheetHeading title={title} />
      <RowGroup>
        {options
          .filter((option) => option !== false)
          .map(({ label, icon, tone, run }) => (
            <ListRow
              key={label}
              title={label}
              leading={<IconTile icon={icon} tone={tone} size={32} />}
              onPress={() => {
                if (shouldCloseOnSelect) onClose();
                return run();
              }}
            />
          ))}
      </RowGroup>
      <Button label={strings.common.cancel} variant="text" size="medium" onPress={onClose} />
    </Sheet>
  );
}
