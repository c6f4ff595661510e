import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { SearchField } from "@/components/search/search-field";
import { SearchResults } from "@/components/search/search-results";
import { SearchSuggestions } from "@/components/search/search-suggestions";
import { TabHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { MIN_QUERY_LENGTH } from "@/hooks/catalog/use-search";
import { collapseWhitespace } from "@/lib/format/text";
import { addRecentSearch } from "@/lib/stores/recent-searches";

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const query = collapseWhitespace(text);
  const isSearching = [...query].length >= MIN_QUERY_LENGTH;

  function commitQuery(): void {
    Keyboard.dismiss();
    if (isSearching) addRecentSearch(query);
  }

  return (
    <Screen>
      <TabHeader title={t("tabs.Search")} />
      <SearchField value={text} onChangeText={setText} onSubmit={commitQuery} />
      {isSearching ? (
        <SearchResults query={query} onOpen={commitQuery} />
      ) : (
        <SearchSuggestions onSelectQuery={setText} />
      )}
    </Screen>
  );
}
