import { useController } from "react-hook-form";
import { Linking } from "react-native";

import { type Storefront, storefrontEntrySchema } from "@peer-rental/core/storefronts";

import { Loaded } from "@/components/screens/loaded";
import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { FormProblem } from "@/components/ui/form/form-problem";
import { Labelled } from "@/components/ui/form/labelled";
import { TextField } from "@/components/ui/form/text-field";
import { PillButton } from "@/components/ui/pill-button";
import { PhotoButtons } from "@/features/media/components/photo-buttons";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { showToast } from "@/lib/toast";

import { useOwnStorefront, useSaveStorefront } from "../api/storefront";
import { StorefrontPreview } from "./storefront-preview";

export const StorefrontEditor = () => (
  <Loaded fresh query={useOwnStorefront()}>
    {({ storefront }) => <StorefrontForm published={storefront} />}
  </Loaded>
);

function StorefrontForm({ published }: { published: Storefront | null }) {
  const saving = useSaveStorefront();
  const { control, submit } = useSchemaForm(storefrontEntrySchema, {
    draft: "storefront",
    defaultValues: { slug: published?.slug ?? "", bio: published?.bio ?? "", banner: published?.banner ?? null },
  });
  const banner = useController({ control, name: "banner" });
  const bio = useController({ control, name: "bio" }).field.value;
  const publish = submit((_entry, body) =>
    saving.mutateAsync({ body }).then(() => showToast("Your storefront is published.")),
  );

  return (
    <>
      <ScrollBody>
        <TextField
          control={control}
          name="slug"
          label="Web address"
          prefix="/s/"
          placeholder="oak-hill-trailers"
          autoCapitalize="none"
          autoCorrect={false}
          hint={
            published
              ? `Now at ${published.url}. Changing it breaks codes that you have printed.`
              : "Letters, digits and hyphens."
          }
        />
        <TextField control={control} name="bio" label="Bio" multiline hint="What you rent out, and how pickup works." />
        <Labelled label="Banner" problem={banner.fieldState.error?.message}>
          <PhotoButtons label="Choose a banner" onUploaded={([url]) => banner.field.onChange(url)} />
          {banner.field.value ? (
            <PillButton kind="text" label="Remove the banner" onPress={() => banner.field.onChange(null)} />
          ) : null}
        </Labelled>
        <Labelled label="Preview">
          <StorefrontPreview banner={banner.field.value} bio={bio} />
        </Labelled>
      </ScrollBody>
      <ActionBar
        secondary={
          published ? { label: "Open the page", onPress: () => void Linking.openURL(published.url) } : undefined
        }
        primary={{ label: "Publish", busy: saving.isPending, onPress: publish }}
      >
        <FormProblem control={control} />
      </ActionBar>
    </>
  );
}
