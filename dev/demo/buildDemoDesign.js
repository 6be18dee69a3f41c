import {buildDesignFromSpec} from './buildDesignFromSpec';
import {buildDemoProducts} from './catalogue';
import {DEMO_ROOMS} from './rooms';

export const DEMO_USER_ID = '0d3e0000-0000-4000-8000-000000000001';

/**
 * Builds a design on the priced demo catalogue.
 *
 * @param {string | object} room A key of DEMO_ROOMS, or a buildDesignFromSpec description.
 */
export function buildDemoDesign(room, userId = DEMO_USER_ID) {
  return buildDesignFromSpec(
    DEMO_ROOMS[room] ?? room,
    buildDemoProducts(userId),
  );
}
