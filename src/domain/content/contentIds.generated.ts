// Generated from the server by `npm run generate:api`.

export const CONTENT_IDS = {
  "occasion": {
    "morning": "6ba39696-2e85-8be1-80d1-a12c8b0feb5e",
    "evening": "b8c4cf9c-e19d-826e-8630-bd81e0070de0",
    "fasting": "76b845b0-4ecb-82fa-8a87-c5f42128a4d6",
    "eid": "5e5750cf-0736-80cb-8852-05d8d277428a"
  },
  "invocation": {
    "fasting-breaking": "80bb391b-0a67-863d-8aff-ed99854bbf28",
    "fasting-laylat-al-qadr": "9ed1c32f-8f25-8528-8131-d4593e1bdab7"
  },
  "procedureStep": {
    "fr-prayer": "c4a34da6-eba5-80f1-873f-fa407d615bd5",
    "be-prayer": "251bbd65-1462-81a5-84d2-bfc4cccea101",
    "ch-prayer": "3dd9601a-c838-8c76-8719-fcb66ea7a229"
  },
  "guideItem": {
    "faith": "02af237f-693a-81f4-8604-399bc5b453ab",
    "ablutions": "ae8d8046-1f70-81ad-8019-7d211ce0f481",
    "ablution-breakers": "0f156f79-5e27-82e5-8a6a-3fa1a1f1cda1",
    "ghusl": "23eeb12f-e5c0-8c15-8133-4292830bc802",
    "prayer": "f1e0b03f-85b4-8a69-851d-39009b5c7367",
    "prayer-units": "faebc142-cfea-8f2d-8dca-6f6115898692",
    "forgotten-part": "3c94d7f5-9dec-8f47-89da-6e4227095d2f",
    "fasting": "96e3e77d-d38f-82d7-8635-7b1a11c03069",
    "zakat-al-fitr": "dc891595-6de5-8e5a-8b83-fb6911089a15",
    "dry-ablution": "cd3d65d9-69e5-8dd2-8abc-d7aa33a3c5d4",
    "travel-prayer": "c662d6ac-6cd1-8c88-8d02-91bf7aed2092",
    "friday-prayer": "0ac409e5-dcac-80b6-8105-1034d2bb211c",
    "eid-prayer": "f46381f3-50c2-8e64-8562-c2f99627bbe4",
    "funeral-prayer": "22a3a956-09be-8e2c-827b-b5e996c9a84d",
    "umrah": "ede875b1-6ab9-8135-868c-2df698b8467b"
  }
} as const;
