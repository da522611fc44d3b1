import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { formatCents } from "@peer-rental/core/money";
import type { ProjectSummary } from "@peer-rental/core/projects";
import { countOf } from "@peer-rental/core/text";

import { PagedList } from "@/components/screens/paged-list";
import { ActionBar } from "@/components/ui/action-bar";
import { Photo } from "@/components/ui/photo";
import { LinkRow } from "@/components/ui/rows";
import { Fill, Row } from "@/components/ui/stack";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { useGo } from "@/hooks/use-go";
import { GUTTER } from "@/lib/theme";

import { useCreateProject, useProjects } from "../api/projects";
import { NameSheet } from "./name-sheet";

const PHOTOS_SHOWN = 4;

function ProjectCard({ project: { id, name, items, total } }: { project: ProjectSummary }) {
  const go = useGo();
  const isEmpty = items.length === 0;
  return (
    <TintedCard onPress={() => go.navigate("Project", { id })}>
      <Row>
        <Fill>
          <Text variant="titleMedium">{name}</Text>
          <Muted numberOfLines={2}>
            {isEmpty
              ? "Nothing in the cart"
              : `${countOf(items.length, "item")}: ${items.map((item) => item.title).join(", ")}`}
          </Muted>
        </Fill>
        {!isEmpty && <Text variant="titleMedium">{formatCents(total)}</Text>}
      </Row>
      {!isEmpty && (
        <Row>
          {items
            .slice(0, PHOTOS_SHOWN)
            .map((item) => item.photo && <Photo key={item.id} thumbnail url={item.photo} style={styles.photo} />)}
        </Row>
      )}
    </TintedCard>
  );
}

export function ProjectList() {
  const go = useGo();
  const createProject = useCreateProject();
  const [isNaming, setIsNaming] = useState(false);
  return (
    <>
      <View style={styles.starters}>
        <LinkRow
          icon="clipboard-list-outline"
          label="Shop by project"
          note="A deck, a move, a party and more"
          onPress={() => go.navigate("Starters")}
        />
      </View>
      <PagedList
        query={useProjects()}
        renderItem={(project) => <ProjectCard project={project} />}
        empty={{
          icon: "cart-outline",
          title: "No projects yet",
          message: "Start one for your next job, add what it needs from Explore, and book it all at once.",
        }}
      />
      <ActionBar
        secondary={{ label: "Quotes", onPress: () => go.navigate("Quotes") }}
        primary={{ label: "New project", icon: "plus", onPress: () => setIsNaming(true) }}
      />
      {isNaming && (
        <NameSheet
          onClose={() => setIsNaming(false)}
          onSave={(name) =>
            createProject.mutateAsync({ body: { name } }).then(({ id }) => go.navigate("Project", { id }))
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  starters: { paddingHorizontal: GUTTER },
  photo: { width: 56, height: 56, borderRadius: 8 },
});
