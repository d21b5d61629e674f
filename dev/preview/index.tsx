import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { App } from '../../App';
import { i18n } from '../../src/i18n';
import { TEMPORARY_DIRECTORY } from '../../src/services/filePaths';
import { previewServices } from './previewServices';

// BottomSheetTextInput calls this React Native method, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// The screenshot helper switches language without leaving the current screen.
Object.assign(window, {
  setPreviewLanguage: (language: string) => void i18n.changeLanguage(language),
});

void previewServices.files.deleteDirectory(TEMPORARY_DIRECTORY);

registerRootComponent(() => <App services={previewServices} />);
