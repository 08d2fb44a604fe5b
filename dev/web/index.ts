import { registerPreviewApp } from './registerPreviewApp';
import { renderWorkbench } from './panel/renderWorkbench';

const WORKBENCH_MIN_WIDTH = 900;

// The workbench loads this same page in a phone-sized iframe, where the app runs.
if (window.innerWidth >= WORKBENCH_MIN_WIDTH) {
  renderWorkbench();
} else {
  registerPreviewApp();
}
