// Each number agreed in at least two public sources; ES, MX and BR rest on secondary tables only.
// No number has been dialled. Recheck every entry before a release.
//
// A line is `{ number, label }` with these optional fields:
// - isOpen24Hours, or hours (`{ start, end }`, local HH:mm). With neither, no hours are claimed.
// - menuOption: the key to press after connecting.
// - note: a key of `notes` in crisis.json. `label` is a proper name and is not translated.
// - isText, and the `keyword` to send, for an SMS line.
// `isAmbulance` marks an emergencyNumber that reaches only the ambulance service.

export const CRISIS_LINES_BY_COUNTRY = {
  US: {
    emergencyNumber: "911",
    mainLine: {
      number: "988",
      label: "988 Suicide & Crisis Lifeline",
      isOpen24Hours: true,
      note: "spanishOption",
    },
    otherLines: [{ number: "988", label: "988 Suicide & Crisis Lifeline", isText: true }],
  },
  CA: {
    emergencyNumber: "911",
    mainLine: { number: "988", label: "9-8-8 Suicide Crisis Helpline", isOpen24Hours: true },
    otherLines: [{ number: "988", label: "9-8-8 Suicide Crisis Helpline", isText: true }],
  },
  GB: {
    emergencyNumber: "999",
    mainLine: { number: "116 123", label: "Samaritans", isOpen24Hours: true },
    otherLines: [{ number: "85258", label: "Shout", isText: true, keyword: "SHOUT" }],
  },
  IE: {
    emergencyNumber: "112",
    mainLine: { number: "116 123", label: "Samaritans", isOpen24Hours: true },
    otherLines: [
      { number: "1800 247 247", label: "Pieta", isOpen24Hours: true },
      { number: "51444", label: "Pieta", isText: true, keyword: "HELP" },
    ],
  },
  AU: {
    emergencyNumber: "000",
    mainLine: { number: "13 11 14", label: "Lifeline", isOpen24Hours: true },
    otherLines: [{ number: "0477 13 11 14", label: "Lifeline", isText: true }],
  },
  NZ: {
    emergencyNumber: "111",
    mainLine: { number: "1737", label: "1737 Need to talk?", isOpen24Hours: true },
    otherLines: [{ number: "1737", label: "1737 Need to talk?", isText: true }],
  },
  IN: {
    emergencyNumber: "112",
    mainLine: { number: "14416", label: "Tele MANAS", isOpen24Hours: true },
  },
  ZA: {
    emergencyNumber: "112",
    emergencyNote: "mobileOnly",
    mainLine: { number: "0800 567 567", label: "SADAG Suicide Crisis Line", isOpen24Hours: true },
    otherLines: [{ number: "10177", isAmbulance: true }],
  },
  SG: {
    emergencyNumber: "995",
    isAmbulance: true,
    mainLine: { number: "1767", label: "Samaritans of Singapore (SOS)", isOpen24Hours: true },
    otherLines: [{ number: "1771", label: "national mindline", isOpen24Hours: true }],
  },
  PH: {
    emergencyNumber: "911",
    mainLine: {
      number: "1553",
      label: "NCMH Crisis Hotline",
      isOpen24Hours: true,
      note: "landline",
    },
    otherLines: [
      { number: "0917 899 8727", label: "NCMH, Globe/TM", note: "mobileOnly" },
      { number: "0919 057 1553", label: "NCMH, Smart/TNT", note: "mobileOnly" },
    ],
  },
  ES: {
    emergencyNumber: "112",
    mainLine: {
      number: "024",
      label: "Línea 024 de atención a la conducta suicida",
      isOpen24Hours: true,
    },
  },
  MX: {
    emergencyNumber: "911",
    mainLine: { number: "800 911 2000", label: "Línea de la Vida", isOpen24Hours: true },
  },
  AR: {
    emergencyNumber: "911",
    mainLine: {
      number: "0800 999 0091",
      label: "Línea nacional de salud mental",
      isOpen24Hours: true,
    },
    otherLines: [
      {
        number: "0800 345 1435",
        label: "Centro de Asistencia al Suicida",
        hours: { start: "08:00", end: "00:00" },
      },
    ],
  },
  CL: {
    emergencyNumber: "131",
    isAmbulance: true,
    mainLine: {
      number: "*4141",
      label: "Línea de prevención del suicidio",
      isOpen24Hours: true,
      note: "mobileOnly",
    },
    otherLines: [{ number: "600 360 7777", label: "Salud Responde" }],
  },
  CO: {
    emergencyNumber: "123",
    mainLine: { number: "106", label: "Línea 106", isOpen24Hours: true },
  },
  PE: {
    emergencyNumber: "106",
    isAmbulance: true,
    mainLine: { number: "113", label: "Línea 113", isOpen24Hours: true, menuOption: "5" },
  },
  UY: {
    emergencyNumber: "911",
    mainLine: { number: "*0767", label: "Línea Vida", isOpen24Hours: true, note: "mobileOnly" },
    otherLines: [{ number: "0800 0767", label: "Línea Vida", note: "landline" }],
  },
  // The sources disagree on the hours.
  EC: { emergencyNumber: "911", mainLine: { number: "171", label: "Línea 171", menuOption: "6" } },
  FR: {
    emergencyNumber: "112",
    mainLine: {
      number: "3114",
      label: "Numéro national de prévention du suicide",
      isOpen24Hours: true,
    },
  },
  BE: {
    emergencyNumber: "112",
    mainLine: {
      number: "0800 32 123",
      label: "Centre de Prévention du Suicide",
      isOpen24Hours: true,
      note: "french",
    },
    otherLines: [
      { number: "1813", label: "Zelfmoordlijn", isOpen24Hours: true, note: "dutch" },
      {
        number: "02 648 40 14",
        label: "Community Help Service",
        isOpen24Hours: true,
        note: "english",
      },
    ],
  },
  CH: {
    emergencyNumber: "144",
    isAmbulance: true,
    mainLine: {
      number: "143",
      label: "Die Dargebotene Hand / La Main Tendue",
      isOpen24Hours: true,
    },
  },
  LU: {
    emergencyNumber: "112",
    mainLine: {
      number: "45 45 45",
      label: "SOS Détresse",
      hours: { start: "11:00", end: "23:00" },
    },
  },
  DE: {
    emergencyNumber: "112",
    mainLine: { number: "0800 111 0 111", label: "TelefonSeelsorge", isOpen24Hours: true },
    otherLines: [{ number: "0800 111 0 222", label: "TelefonSeelsorge" }],
  },
  AT: {
    emergencyNumber: "112",
    mainLine: { number: "142", label: "TelefonSeelsorge", isOpen24Hours: true },
  },
  PT: {
    emergencyNumber: "112",
    mainLine: {
      number: "1411",
      label: "Linha Nacional de Prevenção do Suicídio",
      isOpen24Hours: true,
    },
    otherLines: [{ number: "808 24 24 24", label: "SNS 24" }],
  },
  BR: {
    emergencyNumber: "192",
    isAmbulance: true,
    mainLine: { number: "188", label: "CVV – Centro de Valorização da Vida", isOpen24Hours: true },
  },
  NL: {
    emergencyNumber: "112",
    mainLine: { number: "113", label: "113 Zelfmoordpreventie", isOpen24Hours: true },
    otherLines: [{ number: "0800 0113", label: "113 Zelfmoordpreventie" }],
  },
  IT: {
    emergencyNumber: "112",
    mainLine: {
      number: "02 2327 2327",
      label: "Telefono Amico Italia",
      hours: { start: "09:00", end: "00:00" },
    },
  },
};

/** The CLDR code for an unknown region. It is stored when the user's country is not in the table. */
export const OTHER_COUNTRY = "ZZ";
