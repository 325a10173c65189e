import { PopupScreen } from '../../ui/popup/PopupScreen';
import { renderScreen } from '../../ui/renderScreen';

renderScreen(<PopupScreen />);
