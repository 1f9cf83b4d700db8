// One import per icon: Metro does not tree-shake the package's index of every icon.
import amphora from 'lucide-react-native/icons/amphora';
import apple from 'lucide-react-native/icons/apple';
import bean from 'lucide-react-native/icons/bean';
import beef from 'lucide-react-native/icons/beef';
import beer from 'lucide-react-native/icons/beer';
import bell from 'lucide-react-native/icons/bell';
import bookOpen from 'lucide-react-native/icons/book-open';
import cakeSlice from 'lucide-react-native/icons/cake-slice';
import calendar from 'lucide-react-native/icons/calendar';
import camera from 'lucide-react-native/icons/camera';
import carrot from 'lucide-react-native/icons/carrot';
import check from 'lucide-react-native/icons/check';
import chefHat from 'lucide-react-native/icons/chef-hat';
import chevronDown from 'lucide-react-native/icons/chevron-down';
import chevronLeft from 'lucide-react-native/icons/chevron-left';
import chevronRight from 'lucide-react-native/icons/chevron-right';
import circleAlert from 'lucide-react-native/icons/circle-alert';
import circleCheck from 'lucide-react-native/icons/circle-check';
import cloudCheck from 'lucide-react-native/icons/cloud-check';
import cloudOff from 'lucide-react-native/icons/cloud-off';
import cookingPot from 'lucide-react-native/icons/cooking-pot';
import croissant from 'lucide-react-native/icons/croissant';
import cupSoda from 'lucide-react-native/icons/cup-soda';
import download from 'lucide-react-native/icons/download';
import drumstick from 'lucide-react-native/icons/drumstick';
import externalLink from 'lucide-react-native/icons/external-link';
import fileText from 'lucide-react-native/icons/file-text';
import fish from 'lucide-react-native/icons/fish';
import flame from 'lucide-react-native/icons/flame';
import flashlight from 'lucide-react-native/icons/flashlight';
import flaskConical from 'lucide-react-native/icons/flask-conical';
import ham from 'lucide-react-native/icons/ham';
import hamburger from 'lucide-react-native/icons/hamburger';
import history from 'lucide-react-native/icons/history';
import image from 'lucide-react-native/icons/image';
import info from 'lucide-react-native/icons/info';
import languages from 'lucide-react-native/icons/languages';
import leaf from 'lucide-react-native/icons/leaf';
import lightbulb from 'lucide-react-native/icons/lightbulb';
import lock from 'lucide-react-native/icons/lock';
import logOut from 'lucide-react-native/icons/log-out';
import milk from 'lucide-react-native/icons/milk';
import minus from 'lucide-react-native/icons/minus';
import notebookPen from 'lucide-react-native/icons/notebook-pen';
import nut from 'lucide-react-native/icons/nut';
import octagonAlert from 'lucide-react-native/icons/octagon-alert';
import pencil from 'lucide-react-native/icons/pencil';
import pill from 'lucide-react-native/icons/pill';
import pillBottle from 'lucide-react-native/icons/pill-bottle';
import plus from 'lucide-react-native/icons/plus';
import popcorn from 'lucide-react-native/icons/popcorn';
import refreshCw from 'lucide-react-native/icons/refresh-cw';
import scanBarcode from 'lucide-react-native/icons/scan-barcode';
import search from 'lucide-react-native/icons/search';
import searchX from 'lucide-react-native/icons/search-x';
import settings from 'lucide-react-native/icons/settings';
import share from 'lucide-react-native/icons/share';
import shieldCheck from 'lucide-react-native/icons/shield-check';
import shrimp from 'lucide-react-native/icons/shrimp';
import soup from 'lucide-react-native/icons/soup';
import sparkles from 'lucide-react-native/icons/sparkles';
import sprout from 'lucide-react-native/icons/sprout';
import table from 'lucide-react-native/icons/table';
import target from 'lucide-react-native/icons/target';
import trash from 'lucide-react-native/icons/trash-2';
import triangleAlert from 'lucide-react-native/icons/triangle-alert';
import user from 'lucide-react-native/icons/user';
import utensils from 'lucide-react-native/icons/utensils';
import wheat from 'lucide-react-native/icons/wheat';
import wifiOff from 'lucide-react-native/icons/wifi-off';
import x from 'lucide-react-native/icons/x';
import zap from 'lucide-react-native/icons/zap';

export const ICONS = {
  amphora,
  apple,
  bean,
  beef,
  beer,
  bell,
  bookOpen,
  cakeSlice,
  calendar,
  camera,
  carrot,
  check,
  chefHat,
  chevronDown,
  chevronLeft,
  chevronRight,
  circleAlert,
  circleCheck,
  cloudCheck,
  cloudOff,
  cookingPot,
  croissant,
  cupSoda,
  download,
  drumstick,
  externalLink,
  fileText,
  fish,
  flame,
  flashlight,
  flaskConical,
  ham,
  hamburger,
  history,
  image,
  info,
  languages,
  leaf,
  lightbulb,
  lock,
  logOut,
  milk,
  minus,
  notebookPen,
  nut,
  octagonAlert,
  pencil,
  pill,
  pillBottle,
  plus,
  popcorn,
  refreshCw,
  scanBarcode,
  search,
  searchX,
  settings,
  share,
  shieldCheck,
  shrimp,
  soup,
  sparkles,
  sprout,
  table,
  target,
  trash,
  triangleAlert,
  user,
  utensils,
  wheat,
  wifiOff,
  x,
  zap,
};

export type IconName = keyof typeof ICONS;
