import ads from "./ads.json";
import analyses from "./analyses.json";
import backup from "./backup.json";
import breathing from "./breathing.json";
import calming from "./calming.json";
import checkIns from "./checkIns.json";
import common from "./common.json";
import crisis from "./crisis.json";
import csv from "./csv.json";
import exposures from "./exposures.json";
import grace from "./grace.json";
import grounding from "./grounding.json";
import habits from "./habits.json";
import habitTemplates from "./habitTemplates.json";
import insights from "./insights.json";
import lessons from "./lessons.json";
import lessonTexts from "./lessonTexts.json";
import loop from "./loop.json";
import meals from "./meals.json";
import medications from "./medications.json";
import notifications from "./notifications.json";
import onboarding from "./onboarding.json";
import pacing from "./pacing.json";
import pin from "./pin.json";
import privacy from "./privacy.json";
import reflections from "./reflections.json";
import relapse from "./relapse.json";
import relaxation from "./relaxation.json";
import report from "./report.json";
import rewards from "./rewards.json";
import screeners from "./screeners.json";
import settings from "./settings.json";
import sleep from "./sleep.json";
import sounds from "./sounds.json";
import storage from "./storage.json";
import suggestions from "./suggestions.json";
import thoughts from "./thoughts.json";
import tools from "./tools.json";
import track from "./track.json";
import urges from "./urges.json";
import widget from "./widget.json";

export const es = {
  ads,
  analyses,
  backup,
  breathing,
  calming,
  checkIns,
  common,
  crisis,
  csv,
  exposures,
  grace,
  grounding,
  habits,
  habitTemplates,
  insights,
  lessons,
  lessonTexts,
  loop,
  meals,
  medications,
  notifications,
  onboarding,
  pacing,
  pin,
  privacy,
  reflections,
  relapse,
  relaxation,
  report,
  rewards,
  screeners,
  settings,
  sleep,
  sounds,
  storage,
  suggestions,
  thoughts,
  tools,
  track,
  urges,
  widget,
};
