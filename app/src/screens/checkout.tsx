import { Loaded } from "@/components/screens/loaded";
import { Screen } from "@/components/screens/screen";
import { OrderReview } from "@/features/checkout/components/order-review";
import { useProject } from "@/features/projects/api/projects";
import type { ScreenProps } from "@/hooks/use-go";

export default function CheckoutScreen({ route }: ScreenProps<"Checkout">) {
  return (
    <Screen title="Checkout">
      <Loaded query={useProject(route.params.id)}>{(project) => <OrderReview project={project} />}</Loaded>
    </Screen>
  );
}
