import openApi from '../../../../server/openapi.json';
import { LIMITS_BY_TYPE } from './reading';

test("the units and ranges equal the server's", () => {
  expect(LIMITS_BY_TYPE).toEqual(openApi.components.schemas.VitalReadingData['x-limits-by-type']);
});
