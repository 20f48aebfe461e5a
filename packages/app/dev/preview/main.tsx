import { createRoot } from 'react-dom/client';

import { App } from '../../src/App';
import { createPreviewServices } from './previewServices';

const services = createPreviewServices();

// Lets a developer or an end-to-end test drive the fakes, such as `niyam.links.emit('niyam://...')`.
Object.assign(window, { niyam: services });

createRoot(document.getElementById('root') as HTMLElement).render(<App services={services} />);
