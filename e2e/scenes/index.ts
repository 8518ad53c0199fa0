import { DATA_SCENES } from './dataScenes';
import { ITEM_SCENES } from './itemScenes';
import { OVERVIEW_SCENES } from './overviewScenes';

export const SCENES = Object.entries({ ...OVERVIEW_SCENES, ...ITEM_SCENES, ...DATA_SCENES });
