import {createRoot} from 'react-dom/client';
import {App} from '../../App';
import {browserDevice} from './device/browserDevice';

export function mount(root: HTMLElement): void {
  createRoot(root).render(<App device={browserDevice} />);
}
