import { existsSync } from "node:fs";
import path from "node:path";
import { FOCUS_AREAS } from "../../constants/focusAreas";
import { LESSON_IDS, LESSONS } from "../../constants/lessons";
import {
  DEFAULT_STEP_IDS,
  STEP_IDS_BY_FOCUS_AREA,
  TOOL_STEP_ROUTES,
} from "../../constants/suggestions";
import { resources } from "../../locales/resources";

const ROUTE_DIRECTORY = path.join(__dirname, "../../app/(main)");

function hasRouteFile(route) {
  const [pathname] = route.split("?");
  return [`${pathname}.js`, `${pathname}/index.js`, `(tabs)${pathname}.js`].some((file) =>
    existsSync(path.join(ROUTE_DIRECTORY, file)),
  );
}

test.each(LESSON_IDS)("the toolRoute of lesson %s has a route file", (lessonId) => {
  expect(hasRouteFile(LESSONS[lessonId].toolRoute)).toBe(true);
});

test.each(Object.entries(TOOL_STEP_ROUTES))("step %s has a route file for %s", (_, route) => {
  expect(hasRouteFile(route)).toBe(true);
});

test("every tool step has strings", () => {
  expect(Object.keys(resources.en.suggestions.steps).sort()).toEqual(
    Object.keys(TOOL_STEP_ROUTES).sort(),
  );
});

test.each([
  ...FOCUS_AREAS.map((focusArea) => [focusArea, STEP_IDS_BY_FOCUS_AREA[focusArea]]),
  ["default", DEFAULT_STEP_IDS],
])("the %s path has only lessons and tool steps", (_, stepIds) => {
  expect([...LESSON_IDS, ...Object.keys(TOOL_STEP_ROUTES)]).toEqual(
    expect.arrayContaining(stepIds),
  );
});
