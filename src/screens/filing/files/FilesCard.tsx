import type {ReactElement, ReactNode} from 'react';
import {Card} from '../../../components/Card';
import type {IconName} from '../../../components/Icon';
import {Rows} from '../../../components/Rows';
import {FileRow} from './FileRow';
import type {ServerFile} from './useServerFiles';

type Props = {title: string; icon?: IconName; files: readonly ServerFile[]; children?: ReactNode};

export function FilesCard({
  title,
  icon = 'file-document-multiple-outline',
  files,
  children,
}: Props): ReactElement {
  return (
    <Card title={title} icon={icon}>
      <Rows>
        {files.map(file => (
          <FileRow key={file.url} file={file} />
        ))}
      </Rows>
      {children}
    </Card>
  );
}
