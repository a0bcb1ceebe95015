import {createRoot} from 'react-dom/client';
import App from '../../App';
import {createPreviewServices} from './services/createPreviewServices';
import {SystemBars} from './SystemBars';
import './app.css';

const searchParams = new URLSearchParams(window.location.search);
const services = createPreviewServices(searchParams.get('initialUrl'));
window.previewServices = services;

createRoot(document.getElementById('root')!).render(
  <>
    <App services={services} />
    {searchParams.has('systemBars') && (
      <SystemBars networkMonitor={services.networkMonitor} />
    )}
  </>,
);
