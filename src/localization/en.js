import account from './en/account';
import capture from './en/capture';
import catalogue from './en/catalogue';
import categories from './en/categories';
import common from './en/common';
import elevations from './en/elevations';
import finishes from './en/finishes';
import gallery from './en/gallery';
import guidance from './en/guidance';
import looks from './en/looks';
import navigation from './en/navigation';
import parts from './en/parts';
import planner from './en/planner';
import priceListImport from './en/priceListImport';
import projects from './en/projects';
import quote from './en/quote';
import rangefinder from './en/rangefinder';
import roomView from './en/roomView';
import roomWizard from './en/roomWizard';
import settings from './en/settings';
import shapes from './en/shapes';
import suggestions from './en/suggestions';
import sync from './en/sync';
import tiling from './en/tiling';

/** Every string that users see, by feature. */
export default {
  account,
  capture,
  catalogue,
  categories,
  common,
  elevations,
  finishes,
  gallery,
  guidance,
  looks,
  navigation,
  parts,
  planner,
  priceListImport,
  projects,
  quote,
  rangefinder,
  roomView,
  roomWizard,
  settings,
  shapes,
  suggestions,
  sync,
  tiling,
};
