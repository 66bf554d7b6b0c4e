import type { PreviewFaults } from './services/createPreviewServices';

declare global {
  interface Window {
    previewFaults: PreviewFaults;
  }
}
