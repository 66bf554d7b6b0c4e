import { registerRootComponent } from 'expo';

import { Preview } from './components/Preview';
import { installBackButton } from './installBackButton';
import { applyFontScale } from './applyFontScale';
import { reportFrameSize } from './reportFrameSize';
import { createPreviewServices } from './services/createPreviewServices';

const query = new URLSearchParams(window.location.search);
const { services, faults } = createPreviewServices(query.get('scenario'));

installBackButton();
reportFrameSize();
applyFontScale(Number(query.get('fontScale') ?? 1));

// The browser tests trigger the faults that the panel offers on a wide window.
window.previewFaults = faults;

registerRootComponent(() => <Preview services={services} faults={faults} />);
