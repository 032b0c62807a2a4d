import { strToU8, zipSync } from "fflate";
import { mapValues } from "../../utils/collections";

export const LOOP_HEADER =
  "Position,Name,Type,Question,Description,FrequencyNumerator,FrequencyDenominator,Color,Unit,Target Type,Target Value,Archived?";

/** The tables of an export from Loop 2.3.1, by path. */
export const LOOP_TABLES = {
  "Habits.csv": [
    LOOP_HEADER,
    "001,Stretch,YES_NO,Did you stretch?,,1,1,#FF8F00,,,,false",
    "002,Run,NUMERICAL,How far?,,3,7,#00897B,km,AT_LEAST,4.0,false",
    "003,Journal,YES_NO,,,1,1,#00897B,,,,true",
  ].join("\n"),
  "001 Stretch/Checkmarks.csv": [
    "Date,Value,Notes",
    '2027-01-08,YES_MANUAL,"Stiff, but fine"',
    "2027-01-07,NO,Sick",
    "2027-01-06,YES_AUTO,",
    "2027-01-05,SKIP,",
    "2027-01-04,YES_MANUAL,",
  ].join("\n"),
  "002 Run/Checkmarks.csv":
    "Date,Value,Notes\n2027-01-09,4000,\n2027-01-06,2000,\n2027-01-03,500,\n",
  "003 Journal/Checkmarks.csv": "Date,Value,Notes\n2026-06-01,YES_MANUAL,\n",
};

export function createLoopZip(textByPath = LOOP_TABLES) {
  return zipSync(mapValues(textByPath, (text) => strToU8(text)));
}
