import { format } from "date-fns/format";
import { router } from "expo-router";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import UserRound from "lucide-react-native/icons/user-round";
import { useState } from "react";

import { Card, CardHeader } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { useUser } from "@/hooks/use-records";

import { SignOutSheet } from "./sign-out-sheet";

export function AccountCard() {
  const { email, createdAt } = useUser();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <>
      <Card>
        <CardHeader title="Account" />
        <ListRow
          icon={UserRound}
          title={email}
          subtitle={`Since ${format(createdAt, "MMMM yyyy")}`}
        />
        <ListRow icon={LogOut} title="Sign out" onPress={() => setIsSignOutOpen(true)} />
        <ListRow
          icon={Trash}
          iconColor="danger"
          title="Delete account"
          titleColor="danger"
          onPress={() => router.push("/delete-account")}
        />
      </Card>
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </>
  );
}
