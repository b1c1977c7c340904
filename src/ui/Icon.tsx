import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Droplets from 'lucide-react-native/icons/droplets';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Flag from 'lucide-react-native/icons/flag';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import Hexagon from 'lucide-react-native/icons/hexagon';
import Image from 'lucide-react-native/icons/image';
import Info from 'lucide-react-native/icons/info';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Maximize from 'lucide-react-native/icons/maximize';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Minus from 'lucide-react-native/icons/minus';
import Mountain from 'lucide-react-native/icons/mountain';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Sigma from 'lucide-react-native/icons/sigma';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Star from 'lucide-react-native/icons/star';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Watch from 'lucide-react-native/icons/watch';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, useColors } from './theme';

const ICONS = {
  add: Plus,
  alert: Bell,
  alertsOff: BellOff,
  altitude: Mountain,
  back: ChevronLeft,
  baseline: Crosshair,
  check: Check,
  close: X,
  cloudAlert: CloudAlert,
  cloudOff: CloudOff,
  cloudSynced: CloudCheck,
  cloudWaiting: CloudUpload,
  delete: Trash2,
  edit: Pencil,
  expand: ChevronDown,
  external: ExternalLink,
  formula: Sigma,
  forward: ChevronRight,
  fuel: Fuel,
  gauge: Gauge,
  help: CircleQuestionMark,
  humidity: Droplets,
  icing: Snowflake,
  image: Image,
  info: Info,
  jet: Hexagon,
  kart: Wrench,
  link: Link,
  location: MapPin,
  locationOff: MapPinOff,
  lock: Lock,
  logbook: NotebookText,
  newRun: NotebookPen,
  offline: WifiOff,
  phone: Smartphone,
  refresh: RefreshCw,
  report: MessageSquareWarning,
  search: Search,
  settings: Settings,
  share: Share,
  star: Star,
  station: RadioTower,
  subtract: Minus,
  temperature: Thermometer,
  time: Clock,
  trackDay: Flag,
  trackMode: Maximize,
  warning: TriangleAlert,
  watch: Watch,
};

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export const Icon = memo(function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  const colors = useColors();
  const LucideIcon = ICONS[name];
  return (
    <View aria-hidden>
      <LucideIcon size={size} color={colors[color]} strokeWidth={2} />
    </View>
  );
});
