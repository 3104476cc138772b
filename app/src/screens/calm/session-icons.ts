import Focus from 'lucide-react-native/icons/focus';
import Wind from 'lucide-react-native/icons/wind';

export const SESSION_ICONS = { breath: Wind, focus: Focus };
