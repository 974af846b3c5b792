import { useState } from 'react';
import { View } from 'react-native';

import { Card, PillToggles, Text } from '../../components';
import { useLayout } from '../../hooks/useLayout';

const GUIDES = [
  {
    label: 'Synology',
    steps: [
      'Install WebDAV Server from Package Center.',
      'Open it and turn on HTTP or HTTPS.',
      'Sign in here with your DSM account.',
    ],
    example: 'http://diskstation.local:5005',
  },
  {
    label: 'QNAP',
    steps: [
      'Open Control Panel, then Network & File Services.',
      'Under Win/Mac/NFS/WebDAV, turn on WebDAV and note its port.',
      'Sign in here with your QTS account.',
    ],
    example: 'http://192.168.1.20:5000',
  },
  {
    label: 'Nextcloud',
    steps: [
      'In Files, open Files settings and copy the WebDAV address.',
      'With two-factor sign-in, create an app password under Security.',
    ],
    example: 'cloud.example.com/remote.php/dav/files/ana',
  },
  {
    label: 'TrueNAS',
    steps: [
      'Install the WebDAV app from Apps.',
      'Add your video dataset as a share, and set a user name and password.',
    ],
    example: 'http://truenas.local:30035/videos',
  },
  {
    label: 'rclone',
    steps: [
      'Set up your cloud or folder in rclone on a computer.',
      'Run “rclone serve webdav remote: --addr :8080 --read-only”, with --user and --pass.',
    ],
    example: 'http://192.168.1.30:8080',
  },
];

const OPTIONS = GUIDES.map(({ label }, index) => ({ value: index, label }));

/** Says how to turn WebDAV on in common systems. */
export function ServerHelp() {
  const [guideIndex, setGuideIndex] = useState(0);
  const { pageInset } = useLayout();
  const { steps, example } = GUIDES[guideIndex];
  return (
    <View className="gap-2">
      <Text role="heading" aria-level={2} variant="overline" color="muted" className="px-1">
        How to turn on WebDAV
      </Text>
      <View style={{ marginHorizontal: -pageInset }}>
        <PillToggles
          label="Kind of server"
          options={OPTIONS}
          value={guideIndex}
          onChange={setGuideIndex}
          inset={pageInset}
        />
      </View>
      <Card className="gap-3 p-4">
        {steps.map((step, index) => (
          <View key={step} accessible className="flex-row gap-3">
            <View className="h-6 w-6 items-center justify-center rounded-full bg-accent-text/15">
              <Text variant="caption" color="accentText" allowFontScaling={false}>
                {index + 1}
              </Text>
            </View>
            <Text variant="secondary" className="flex-1 pt-0.5">
              {step}
            </Text>
          </View>
        ))}
        <View accessible className="rounded-artwork bg-raised px-3 py-2">
          <Text variant="caption" color="muted">
            The address looks like
          </Text>
          <Text variant="label">{example}</Text>
        </View>
      </Card>
    </View>
  );
}
