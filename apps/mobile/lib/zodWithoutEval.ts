import { Platform } from "react-native";
import { z } from "zod";

// The page's content security policy forbids eval, and reports even zod's probe for it. This must run before any schema.
if (Platform.OS === "web") z.config({ jitless: true });
