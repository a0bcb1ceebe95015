import {createRoot} from 'react-dom/client';
import {PreviewPage} from './panel/PreviewPage';
import './panel/panel.css';

const MINIMUM_DESKTOP_WIDTH = 800;

if (window.innerWidth < MINIMUM_DESKTOP_WIDTH) {
  window.location.replace(`/app.html${window.location.search}`);
} else {
  createRoot(document.getElementById('root')!).render(<PreviewPage />);
}
