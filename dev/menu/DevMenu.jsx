import { useState } from 'react';
import { Modal, Pressable, ScrollView, Switch, Text, View } from 'react-native';
import { useStore } from 'zustand';

// The menu uses no shared component, so that it still opens when the app cannot.

function MenuButton({ label, onPress }) {
  return (
    <Pressable role="button" onPress={onPress} className="min-h-11 justify-center active:opacity-60">
      <Text className="text-base text-violet-300">{label}</Text>
    </Pressable>
  );
}

function MenuSwitch({ controls, definition }) {
  const isOn = useStore(controls.store, (values) => Boolean(values[definition.id]));
  return (
    <View className="min-h-11 flex-row items-center justify-between gap-4">
      <Text className="shrink text-base text-white">{definition.label}</Text>
      <Switch
        aria-label={definition.label}
        value={isOn}
        onValueChange={(value) => controls.setSwitch(definition.id, value)}
      />
    </View>
  );
}

/** A handle on the right edge that opens reinstall options and the fakes' switches and actions. */
export function DevMenu({ controls, services, onInstall }) {
  const [isOpen, setIsOpen] = useState(false);

  function closeAndRun(task) {
    setIsOpen(false);
    task();
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev menu"
        onPress={() => setIsOpen(true)}
        className="absolute right-0 top-1/4 h-14 w-3 items-end justify-center"
      >
        <View className="h-10 w-1 rounded-l-full bg-slate-400/60" />
      </Pressable>
      <Modal
        visible={isOpen}
        transparent
        supportedOrientations={['portrait', 'landscape']}
        onRequestClose={() => setIsOpen(false)}
      >
        <View className="flex-1 flex-row">
          <Pressable
            role="button"
            aria-label="Close dev menu"
            onPress={() => setIsOpen(false)}
            className="flex-1 bg-black/50"
          />
          <View className="w-72 bg-slate-900">
            <ScrollView contentContainerClassName="px-5 py-14">
              <Text role="heading" className="pb-2 text-xl font-bold text-white">
                Dev menu
              </Text>
              <MenuButton label="Fresh install" onPress={() => closeAndRun(() => onInstall('fresh'))} />
              <MenuButton
                label="Fresh install without fake providers"
                onPress={() => closeAndRun(() => onInstall('release'))}
              />
              <MenuButton
                label="Reinstall the sample library"
                onPress={() => closeAndRun(() => onInstall('sample'))}
              />
              {controls.actions.map((action) => (
                <MenuButton
                  key={action.id}
                  label={action.label}
                  onPress={() => closeAndRun(() => action.run(services))}
                />
              ))}
              {controls.switches.map((definition) => (
                <MenuSwitch key={definition.id} controls={controls} definition={definition} />
              ))}
            </ScrollView>
          </View>
        </View>
      </Modal>
    </>
  );
}
