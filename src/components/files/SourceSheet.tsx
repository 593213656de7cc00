import {type ReactElement, type ReactNode} from 'react';
import {Sheet} from '../Sheet';
import {SourceTiles, type SourceTilesProps} from './SourceTiles';

type Props = SourceTilesProps & {
  open: boolean;
  title: string;
  onClose(): void;
  children?: ReactNode;
};

/** The source chooser as a sheet, which closes once something is picked. Children are further ways in. */
export function SourceSheet({
  open,
  title,
  onClose,
  onPicked,
  children,
  ...tiles
}: Props): ReactElement {
  return (
    <Sheet open={open} title={title} onClose={onClose}>
      <SourceTiles
        {...tiles}
        onPicked={async files => {
          await onPicked(files);
          onClose();
        }}
      />
      {children}
    </Sheet>
  );
}
