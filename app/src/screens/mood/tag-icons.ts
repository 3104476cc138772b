import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Bed from 'lucide-react-native/icons/bed';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Car from 'lucide-react-native/icons/car';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Coffee from 'lucide-react-native/icons/coffee';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower from 'lucide-react-native/icons/flower-2';
import Gamepad from 'lucide-react-native/icons/gamepad-2';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Music from 'lucide-react-native/icons/music';
import Palette from 'lucide-react-native/icons/palette';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Plane from 'lucide-react-native/icons/plane';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sprout from 'lucide-react-native/icons/sprout';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Sun from 'lucide-react-native/icons/sun';
import Tag from 'lucide-react-native/icons/tag';
import Trees from 'lucide-react-native/icons/trees';
import Tv from 'lucide-react-native/icons/tv';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Wine from 'lucide-react-native/icons/wine';

/** `name` is stored in mood_tag rows. */
export const TAG_ICONS = [
  { name: 'tag', label: 'Tag', icon: Tag },
  { name: 'trees', label: 'Trees', icon: Trees },
  { name: 'briefcase', label: 'Briefcase', icon: Briefcase },
  { name: 'people', label: 'People', icon: Users },
  { name: 'dumbbell', label: 'Dumbbell', icon: Dumbbell },
  { name: 'book', label: 'Book', icon: BookOpen },
  { name: 'cup', label: 'Cup', icon: Coffee },
  { name: 'house', label: 'House', icon: House },
  { name: 'cutlery', label: 'Cutlery', icon: Utensils },
  { name: 'music', label: 'Music', icon: Music },
  { name: 'bed', label: 'Bed', icon: Bed },
  { name: 'graduation', label: 'Graduation cap', icon: GraduationCap },
  { name: 'plane', label: 'Plane', icon: Plane },
  { name: 'heart', label: 'Heart', icon: Heart },
  { name: 'game', label: 'Game controller', icon: Gamepad },
  { name: 'bag', label: 'Shopping bag', icon: ShoppingBag },
  { name: 'paw', label: 'Paw', icon: PawPrint },
  { name: 'palette', label: 'Palette', icon: Palette },
  { name: 'television', label: 'Television', icon: Tv },
  { name: 'sun', label: 'Sun', icon: Sun },
  { name: 'rain', label: 'Rain', icon: CloudRain },
  { name: 'glass', label: 'Wine glass', icon: Wine },
  { name: 'bicycle', label: 'Bicycle', icon: Bike },
  { name: 'plant', label: 'Plant', icon: Sprout },
  { name: 'phone', label: 'Phone', icon: Smartphone },
  { name: 'baby', label: 'Baby', icon: Baby },
  { name: 'stethoscope', label: 'Stethoscope', icon: Stethoscope },
  { name: 'party', label: 'Party', icon: PartyPopper },
  { name: 'car', label: 'Car', icon: Car },
  { name: 'flower', label: 'Flower', icon: Flower },
];

export function getTagIcon(name: string): LucideIcon {
  return TAG_ICONS.find((option) => option.name === name)?.icon ?? Tag;
}
