export const englishDocuments = {
  privacy: {
    title: 'Privacy Policy',
    summary:
      'Inkshore is made for children. It collects nothing about your child, and everything it remembers stays on this device.',
    sections: [
      {
        heading: 'What we collect',
        body: 'Nothing. Inkshore has no account, advertising, purchases, analytics or tracking. It never asks for a name, age, photo, voice or location, and it requests no permissions.',
      },
      {
        heading: 'What stays on this device',
        body: 'The level you choose; poems read and practised; review dates; quiz rounds, answers and mistakes; stickers; and any reports you write. They are used only to show progress in the app, and are kept until you delete them.',
      },
      {
        heading: 'Sharing and security',
        body: 'Inkshore makes no network connection, so we cannot see, share or sell this information. It is kept in the app’s private storage and is left out of cloud backups and transfers to a new phone.',
      },
      {
        heading: 'Reading aloud',
        body: 'Poems are read by a voice installed on this device. Inkshore passes it only the app’s own text and never chooses a voice marked as online. The voice belongs to your system and follows its maker’s policy. Nothing is ever recorded.',
      },
      {
        heading: 'Reports and complaints',
        body: 'Report & Complaint in Settings saves your text here and opens your mail app with no recipient. It leaves the device only if you address and send it. Please leave out your child’s personal details.',
      },
      {
        heading: 'Your choices as a parent',
        body: 'You can see your child’s progress in Settings at any time. Reset progress deletes all of it and keeps only the level and your reports. Deleting the app deletes everything.',
      },
      {
        heading: 'Changes to this policy',
        body: 'This policy is part of the app and can change only with an app update.',
      },
    ],
  },
  sources: {
    title: 'Sources and licences',
    summary: 'The 45 poems are in the public domain. Here is where everything else comes from.',
    sections: [
      {
        heading: 'Poems',
        body: 'The wording follows China’s unified primary school textbook (统编版), and grades follow its edition from before 2024. Each poem was compared with at least three public transcriptions, among them the chinese-poetry collection.',
      },
      {
        heading: 'Pinyin and meanings',
        body: 'The pinyin, meanings, word notes and poet introductions are model-labelled: an AI model wrote them and no teacher has reviewed them. The pinyin was compared with public data sets, including Unihan. If your child’s textbook differs, follow the textbook.',
      },
      {
        heading: 'Pictures and sounds',
        body: 'The paintings, stickers and chimes were made for Inkshore with computer code.',
      },
      {
        heading: 'Software',
        body: 'Inkshore is built with React Native, Expo, React Navigation and other libraries under the MIT licence. The icons are from Lucide, under the ISC licence.',
      },
      {
        heading: 'Typeface',
        body: 'The typeface is a subset of LXGW WenKai (霞鹜文楷), used under the SIL Open Font License 1.1, which follows.',
      },
    ],
  },
};
