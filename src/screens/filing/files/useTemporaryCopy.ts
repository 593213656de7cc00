import {useEffect, useState} from 'react';
import {type Loaded, useLoad} from '../../../hooks/useLoad';
import type {TemporaryFile} from '../../../store/documentFiles';
import {useWorkspace} from '../../../store/hooks';
import type {ServerFile} from './useServerFiles';

/** The copy is removed on leaving, even one that arrives afterwards. */
export function useTemporaryCopy({url, name, mime}: ServerFile): Loaded<TemporaryFile> {
  const {files, sync} = useWorkspace();
  const [copies] = useState<Promise<TemporaryFile>[]>([]);
  useEffect(
    () => () => {
      // One that cannot be removed now goes at the next launch.
      copies.splice(0).forEach(copy => copy.then(file => file.remove()).catch(() => {}));
    },
    [copies, url],
  );
  return useLoad(url, () => {
    const copy = sync().then(() => files.fetchTemporary(url, name, mime));
    copies.push(copy);
    return copy;
  });
}
