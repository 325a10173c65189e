import { OptionsScreen } from '../../ui/options/OptionsScreen';
import { renderScreen } from '../../ui/renderScreen';

renderScreen(<OptionsScreen />);
