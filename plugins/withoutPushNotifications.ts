import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} from 'expo/config-plugins';

type Component = { $: { 'android:name': string } };

function createRemoval(name: string): Component {
  const attributes = { 'android:name': name, 'tools:node': 'remove' };
  return { $: attributes };
}

/** The receiver also posts local notifications, so it is replaced by one without the boot actions. */
const LOCAL_NOTIFICATION_RECEIVER = {
  $: {
    'android:name': 'expo.modules.notifications.service.NotificationsService',
    'android:exported': 'false' as const,
    'tools:node': 'replace',
  },
  'intent-filter': [
    {
      action: [
        {
          $: {
            'android:name': 'expo.modules.notifications.NOTIFICATION_EVENT',
          },
        },
      ],
    },
  ],
};

/** Replaces components of the same name, so that a repeated prebuild adds no duplicates. */
function mergeComponents(
  existing: Component[] = [],
  additions: Component[],
): Component[] {
  const addedNames = additions.map(component => component.$['android:name']);
  return [
    ...existing.filter(
      component => !addedNames.includes(component.$['android:name']),
    ),
    ...additions,
  ];
}

const withoutFirebaseComponents: ConfigPlugin = config =>
  withAndroidManifest(config, mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    );
    application.service = mergeComponents(application.service, [
      createRemoval(
        'expo.modules.notifications.service.ExpoFirebaseMessagingService',
      ),
      createRemoval('com.google.firebase.messaging.FirebaseMessagingService'),
    ]);
    application.receiver = mergeComponents(application.receiver, [
      createRemoval('com.google.firebase.iid.FirebaseInstanceIdReceiver'),
      LOCAL_NOTIFICATION_RECEIVER,
    ]);
    return mod;
  });

const withoutPushEntitlement: ConfigPlugin = config =>
  withEntitlementsPlist(config, mod => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** Removes what expo-notifications adds for push and scheduling. The app posts only immediate local notifications. */
const withoutPushNotifications: ConfigPlugin = config =>
  withPlugins(config, [withoutFirebaseComponents, withoutPushEntitlement]);

export default withoutPushNotifications;
