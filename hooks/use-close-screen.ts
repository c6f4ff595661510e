import { StackActions, useNavigation, useRoute } from "@react-navigation/native";
import { useCallback } from "react";

/** Unlike `goBack`, this closes only the calling screen: also twice, or from below another one. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const { key: source } = useRoute();
  return useCallback(() => {
    navigation.dispatch((state) => ({ ...StackActions.pop(), source, target: state.key }));
  }, [navigation, source]);
}
