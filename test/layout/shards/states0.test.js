import { defineStateTests } from "../defineStateTests";

defineStateTests({ shardIndex: 0, shardCount: 4 });
